<resources>
    <color name="brand">#1E3A8A</color>
</resources>
