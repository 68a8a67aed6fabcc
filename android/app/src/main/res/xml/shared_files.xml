<paths>
    <files-path name="shared" path="saved/shared/" />
</paths>
