/* Colours are filled in from the palette on the server, since old browsers have no variables. */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    16px/1.4 -apple-system,
    system-ui,
    Roboto,
    sans-serif;
  word-wrap: break-word;
}
main,
nav {
  max-width: 520px;
  margin: auto;
  padding: 2px 12px;
}
h1,
h2 {
  color: var(--oliveDark);
  font-family: Avenir, Futura, Roboto, system-ui, sans-serif;
  line-height: 1.15;
}
h1 {
  font-size: 30px;
}
h2,
.long {
  font-size: 19px;
}
h3 {
  font-size: 16px;
}
a,
summary {
  color: var(--blueDark);
}
small,
.soft {
  color: var(--sage);
  font-size: 14px;
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0 8px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.card,
.banner,
.button,
.text,
label {
  margin-top: 10px;
}
.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--white);
}
.pet,
.banner,
.button,
.pair {
  display: flex;
  align-items: center;
}
.pet {
  padding: 12px;
  background: var(--olive);
  background: linear-gradient(120deg, var(--olive), var(--blue));
}
.pet * {
  color: var(--white);
}
.pet div {
  min-width: 0;
  padding: 0 14px;
}
.pet img,
.pet svg {
  flex: none;
  width: 144px;
  height: 144px;
  margin: 0;
  border-radius: 8px;
  background: var(--greenTint);
}
.pet svg {
  width: 96px;
  height: 96px;
  padding: 20px;
  fill: var(--olive);
  stroke: var(--olive);
  stroke-width: 3.4;
}
.banner {
  padding: 9px 4px;
  border-left: 4px solid;
  border-radius: 8px;
  background: var(--greenTint);
  color: var(--green);
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
}
.banner span {
  min-width: 0;
}
u {
  display: inline-block;
}
.warn {
  background: var(--amberTint);
  color: var(--amber);
}
.lost {
  border: 0;
  background: var(--red);
  color: var(--white);
  font-size: 16px;
}
.reply {
  background: var(--blueTint);
  color: var(--blueDark);
  font-size: 18px;
}
.button {
  justify-content: center;
  width: 100%;
  min-height: 56px;
  padding: 4px;
  border: 2px solid var(--olive);
  border-radius: 8px;
  background: var(--olive);
  color: var(--white);
  font: inherit;
  font-size: 18px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button svg {
  margin: 0 6px;
}
.card .button {
  font-size: 16px;
}
.button:active,
:disabled .button {
  opacity: 0.8;
}
.green {
  border-color: var(--green);
  background: var(--green);
}
.plain {
  background: var(--white);
  color: var(--oliveDark);
}
.button.lost {
  border: 0;
  background: var(--red);
}
.pair {
  margin: 0 -5px;
}
.pair .button {
  margin: 10px 5px 0;
}
.text,
.entry p {
  white-space: pre-line;
}
.entry {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}
.chip {
  display: inline-block;
  margin-bottom: 4px;
  padding: 3px 12px;
  border-radius: 16px;
  background: var(--blueTint);
  color: var(--blueDark);
  font-size: 13px;
}
.allergy {
  background: var(--redTint);
  color: var(--red);
}
.medication {
  background: var(--amberTint);
  color: var(--amber);
}
.link,
nav a,
summary {
  display: inline-block;
  padding: 11px 0;
  cursor: pointer;
}
label {
  display: block;
  font-weight: 500;
}
input,
textarea {
  width: 100%;
  margin-top: 4px;
  padding: 12px;
  border: 1px solid var(--inputBorder);
  border-radius: 8px;
  font: inherit;
}
nav {
  padding-bottom: 24px;
  text-align: center;
}
nav a {
  margin: 0 8px;
}
[hidden],
.scripted,
.js .unscripted {
  display: none !important;
}
.js .scripted {
  display: block !important;
}
@media (min-width: 600px) {
  main {
    padding-top: 32px;
  }
}
