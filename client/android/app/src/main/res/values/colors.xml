<resources>
    <color name="page">#F8F9FA</color>
    <color name="accent">#0B7F78</color>
</resources>
