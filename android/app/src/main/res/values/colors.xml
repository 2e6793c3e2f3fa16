<resources>
    <color name="background">#F5F5F7</color>
    <color name="accent">#127132</color>
    <color name="icon_background">#30D158</color>
</resources>
