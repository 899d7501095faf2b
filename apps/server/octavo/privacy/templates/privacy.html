{% extends 'layout.html' %} {% block title %}Privacy policy{% endblock %} {% block content %}
<div class="card">
  <ul>
    <li>Your content is <strong>encrypted in transit</strong>.</li>
    <li>It is <strong>not used to train outside models</strong>, and never sold.</li>
    <li>Octavo has <strong>no ads and no trackers</strong>.</li>
    <li>You can <strong>export or delete everything</strong> in Settings.</li>
  </ul>
</div>

<h2>What is sent to AI services</h2>
<p>
  To answer a request, we send what it needs: your message or prompt, the recent messages of that
  chat, the character and your personal instructions, and any photo, audio or PDF text you use. We
  don't add your email address or account ID. These companies receive it:
</p>
<ul>
  {% for recipient in operator.ai_recipients %}
  <li><strong>{{ recipient }}</strong></li>
  {% endfor %}
</ul>
<p>
  Nothing is sent before you agree in the app. You can withdraw your consent at any time in
  Settings, under Privacy.
</p>

<h2>What we keep</h2>
<dl class="card">
  <dt>Your account</dt>
  <dd>
    Your email address, language and settings, your Apple or Google identifier if you sign in with
    one, and how much of your daily limits you use.
  </dd>
  <dt>Your content</dt>
  <dd>
    Chats, characters, creations, PDFs, and transcripts with their audio, until you delete them.
    Location and camera details are removed from photos. The text of a dictation is kept for about
    an hour, in case it doesn't reach your phone. Its audio is not kept.
  </dd>
  <dt>Your subscription</dt>
  <dd>The plan, its dates and the store's purchase number. We never see your payment details.</dd>
  <dt>Reports</dt>
  <dd>A copy of an answer or prompt you report, so that we can review it.</dd>
  <dt>Technical records</dt>
  <dd>
    Times, error codes and, to prevent abuse, your IP address. These records hold none of your
    content.
  </dd>
</dl>
<p>Screen recordings stay on your device, unless you choose to transcribe one.</p>

<h2>Your choices</h2>
<p>
  <strong>Export my data</strong> in Settings gives you a copy of your data and files. You can delete
  any item in the app, or <a href="/delete-account">delete your account</a>. For any other request
  about your data, write to
  <a href="mailto:{{ operator.contact_email }}">{{ operator.contact_email }}</a>.
</p>
{% endblock %}
