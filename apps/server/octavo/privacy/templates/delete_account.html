{% extends 'layout.html' %} {% block title %}Delete your account{% endblock %} {% block content %}
<div class="card">
  <p>
    <strong>Have Octavo Pro?</strong> Deleting your account doesn't cancel it. Cancel it in the App
    Store or Google Play first.
  </p>
</div>

<h2>In the app</h2>
<ol>
  <li>Open <strong>Settings</strong>.</li>
  <li>Tap <strong>Delete my data and account</strong>.</li>
  <li>Type <strong>DELETE</strong> to confirm.</li>
</ol>

<h2>Without the app</h2>
<p>Write to us from the email address you sign in with. We'll confirm the request with you.</p>
<p>
  <a class="button" href="mailto:{{ operator.contact_email }}?subject=Delete%20my%20Octavo%20account"
    >Request deletion by email</a
  >
</p>

<h2>What happens</h2>
<dl class="card">
  <dt>At once</dt>
  <dd>You are signed out everywhere, and the account can't be recovered.</dd>
  <dt>Within 30 days</dt>
  <dd>Your chats, characters, creations, PDFs, transcripts and account details are erased.</dd>
  <dt>What remains</dt>
  <dd>
    If you subscribed, the store's purchase number and dates, without your account, so that the
    purchase can be restored or refunded.
  </dd>
</dl>
{% endblock %}
