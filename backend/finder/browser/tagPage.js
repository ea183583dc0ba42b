// A finder may hold any phone, so this stays within ES5 and XMLHttpRequest.
// The server appends the call, with the words of the page's language.
/* exported enliven */
function enliven(words) {
  var SILENT_MS = 12000;
  var IMPROVE_MS = 30000;
  var RETRY_MS = 3000;

  var root = document.documentElement;
  var scanUrl = '/api/finder/v1/scans/' + /s=([^&]+)/.exec(root.getAttribute('data-self'))[1];
  var form = document.getElementById('write');
  var shareButton = document.getElementById('share');

  function request(path, body, done) {
    var xhr = new XMLHttpRequest();
    xhr.open(body ? 'POST' : 'GET', scanUrl + path + '?lang=' + root.lang);
    xhr.timeout = 15000;
    xhr.responseType = 'json';
    xhr.setRequestHeader('content-type', 'application/json');
    xhr.onloadend = function () {
      done(xhr.status, xhr.response || {});
    };
    xhr.send(body ? JSON.stringify(body) : null);
  }

  function say(id, sentence, isProblem) {
    var line = document.createElement('p');
    line.className = isProblem ? 'banner warn' : 'banner';
    line.textContent = sentence;
    var place = document.getElementById(id);
    place.textContent = '';
    place.appendChild(line);
    return place;
  }

  /** Posts until the server gives a real answer. */
  function deliver(path, readBody, statusId, done) {
    request(path, readBody(), function (status, answer) {
      if (status && status !== 429 && status < 500) return done(status, answer);
      say(statusId, words.retrying, true);
      setTimeout(deliver, RETRY_MS, path, readBody, statusId, done);
    });
  }

  var best, sent, isSending, stopWatching;

  function sendBest() {
    if (isSending || best === sent) return;
    isSending = true;
    function takeBest() {
      sent = best;
      return sent;
    }
    deliver('/location', takeBest, 'located', function (status) {
      isSending = false;
      if (status === 404) return location.reload();
      if (status >= 400) return offerMessage(words.unavailable);
      say('located', words.sent);
      sendBest();
    });
  }

  function offerMessage(reason) {
    var link = document.createElement('a');
    link.className = 'button plain';
    link.href = '#write';
    link.textContent = words.instead;
    say('located', reason, true).appendChild(link);
  }

  function share() {
    if (window.isSecureContext === false) return offerMessage(words.insecure);
    if (!navigator.geolocation) return offerMessage(words.unavailable);
    if (stopWatching) stopWatching();
    say('located', words.finding);
    var accuracy = Infinity;
    // Some in-app browsers never answer. The watch goes on, in case the question is still on screen.
    var timer = setTimeout(offerMessage, SILENT_MS, words.silent);

    function onFix(position) {
      var coords = position.coords;
      if (coords.accuracy >= accuracy) return;
      if (accuracy === Infinity) {
        clearTimeout(timer);
        timer = setTimeout(stopWatching, IMPROVE_MS);
      }
      accuracy = coords.accuracy;
      best = { lat: coords.latitude, lng: coords.longitude, accuracyM: accuracy };
      sendBest();
    }
    function onError(error) {
      if (accuracy !== Infinity) return;
      clearTimeout(timer);
      offerMessage(error.code === 1 ? words.denied : words.unavailable);
    }
    stopWatching = function () {
      clearTimeout(timer);
      navigator.geolocation.clearWatch(watch);
    };
    var watch = navigator.geolocation.watchPosition(onFix, onError, {
      enableHighAccuracy: true,
      maximumAge: 0,
    });
  }

  function sendMessage(event) {
    event.preventDefault();
    var button = form.querySelector('button');
    button.disabled = true;
    function readForm() {
      return { note: form.note.value, phone: form.phone.value };
    }
    deliver('/message', readForm, 'written', function (status, answer) {
      button.disabled = false;
      // The key has expired, and a plain post carries the message over to a new scan.
      if (status === 404) return form.submit();
      if (status >= 400) return say('written', answer.error, true);
      form.note.value = form.phone.value = '';
      say('written', words.messageSent);
    });
  }

  var openedAt = Date.now();

  function awaitReply() {
    var pauseMs = Date.now() - openedAt < 600000 ? 2000 : 10000;
    if (document.hidden) return setTimeout(awaitReply, 500);
    request('', null, function (status, answer) {
      var line = document.getElementById('status');
      if (answer.reply && answer.reply !== line.lastChild.textContent) {
        line.className = 'banner reply';
        line.lastChild.textContent = answer.reply;
        if (!form.note.value && !form.phone.value) line.scrollIntoView(false);
      }
      if (status !== 404) setTimeout(awaitReply, pauseMs);
    });
  }

  shareButton.onclick = share;
  form.onsubmit = sendMessage;
  if (root.tapped && shareButton.contains(root.tapped)) share();
  setTimeout(awaitReply, 2000);
}
