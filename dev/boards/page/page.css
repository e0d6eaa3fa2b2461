@font-face {
  font-family: Inter;
  src: url("fonts/400Regular/Inter_400Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url("fonts/700Bold/Inter_700Bold.ttf");
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f8fafc;
  color: #0f172a;
  font:
    13px/1.4 Inter,
    sans-serif;
}
p {
  color: #475569;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 24px;
  border-bottom: 1px solid #e2e8f0;
  background: #fff;
}
header svg {
  flex: none;
  width: 44px;
  border-radius: 12px;
  background: #0f766e;
  fill: #fff;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
#notice {
  padding: 10px 24px;
  background: #b45309;
  color: #fff;
  font-weight: 700;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(440px, 100%), 1fr));
  gap: 20px;
  padding: 24px;
}
article {
  overflow: hidden;
  border: 1px solid #e2e8f0;
  border-radius: 16px;
  background: #fff;
}
.screen {
  display: grid;
  place-items: center;
  padding: 8px;
  background: #020617;
}
.screen > * {
  grid-area: 1 / 1;
}
.screen img {
  width: 100%;
  height: auto;
  border-radius: 8px;
}
.screen p {
  display: none;
  color: #cbd5e1;
}
[data-state="locked"] img {
  cursor: pointer;
}
[data-state="off"] img {
  visibility: hidden;
}
[data-state="off"] .screen p {
  display: block;
}
footer {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 14px;
}
footer div {
  flex: 1;
}
.chip {
  padding: 3px 10px;
  border: 1px solid;
  border-radius: 99px;
  background: #f1f5f9;
  color: #1e293b;
  font-weight: 700;
  white-space: nowrap;
}
.cable {
  background: #fef2f2;
  color: #991b1b;
}
[data-state="unlocked"] .state {
  background: #f0fdf4;
  color: #166534;
}
[data-state="locked"] .state {
  background: #fffbeb;
  color: #92400e;
}
button {
  width: 112px;
  height: 44px;
  border: 1px solid #bfdbfe;
  border-radius: 12px;
  background: #fff;
  color: #1d4ed8;
  font:
    700 13px Inter,
    sans-serif;
  cursor: pointer;
}
button:hover {
  background: #eff6ff;
}
