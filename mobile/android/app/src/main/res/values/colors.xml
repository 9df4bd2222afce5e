<resources>
    <color name="ground">#F8F6F9</color>
    <color name="primary">#5E2A8A</color>
    <color name="icon_ground">#F0E7F8</color>
</resources>
