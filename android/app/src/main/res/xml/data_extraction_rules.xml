<?xml version="1.0" encoding="utf-8"?>
<!-- The Library is rebuilt from version snapshots. Tokens and sync state stay on the device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="snapshots/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="snapshots/" />
    </device-transfer>
</data-extraction-rules>
