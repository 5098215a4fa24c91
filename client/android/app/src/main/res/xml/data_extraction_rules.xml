<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup does not cover a move to a new phone, where the stored sign-ins could not be decrypted. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
