// The page's Content-Security-Policy forbids the `new Function` with which zod compiles an object schema.
// page.ts imports this module first, because zod reads the setting when a schema is created.
import { config } from 'zod';

config({ jitless: true });
