import { createNativeFileSharer } from '../nativeFileSharer';

it('shares file URIs, and does not treat cancellation as a failure', async () => {
  const open = jest.fn();

  await createNativeFileSharer({ open }).shareFiles(['/cache/trips.csv', '/cache/sign.csv']);

  expect(open).toHaveBeenCalledWith({
    urls: ['file:///cache/trips.csv', 'file:///cache/sign.csv'],
    failOnCancel: false,
  });
});

it('rejects an empty list, for which Share.open never settles on iOS', async () => {
  await expect(createNativeFileSharer({ open: jest.fn() }).shareFiles([])).rejects.toThrow(
    'paths must not be empty',
  );
});
