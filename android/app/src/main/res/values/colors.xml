<resources>
    <color name="brand">#1E3A8A</color>
    <color name="window_background">#F8FAFC</color>
</resources>
