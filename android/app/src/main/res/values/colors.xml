<?xml version="1.0" encoding="utf-8"?>
<!-- The tokens of the same names in src/theme/colors.ts. -->
<resources>
    <color name="page">#151718</color>
    <color name="card">#1E2024</color>
    <color name="title">#FFFFFF</color>
    <color name="body">#BDC3CB</color>
    <color name="action">#8DC28A</color>
    <color name="action_label">#1A1A1A</color>
</resources>
