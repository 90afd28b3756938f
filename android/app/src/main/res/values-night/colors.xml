<resources>
    <color name="page">#0C131C</color>
    <color name="brand">#5CB8FF</color>
</resources>
