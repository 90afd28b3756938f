<resources>
    <color name="page">#F5F6F8</color>
    <color name="brand">#0066B2</color>
</resources>
