<?xml version="1.0" encoding="utf-8"?>
<!-- The values equal those of src/theme/palette.ts. -->
<resources>
    <color name="palette_background">#161A13</color>
    <color name="palette_surface">#23281D</color>
    <color name="palette_primary">#E9B44C</color>
</resources>
