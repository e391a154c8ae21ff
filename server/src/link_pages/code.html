<p>Carry on in the app, on this tablet or phone.</p>
<a class="button" href="rockhead://{path}?code={code}">Open Rockhead</a>
<p>Is Rockhead on another device? Type this code there.</p>
<code>{code}</code>
<p class="note">The code works once. Keep it to yourself.</p>
