<p>Part of this link is missing. Open Rockhead and type the code from the e-mail instead.</p>
