<resources>
    <color name="ground">#121014</color>
    <color name="primary">#CBA3F5</color>
</resources>
