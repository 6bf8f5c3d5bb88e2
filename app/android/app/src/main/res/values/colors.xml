<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">@color/brand</color>
</resources>
