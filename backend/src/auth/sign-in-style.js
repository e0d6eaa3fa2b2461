import { html } from "../print/html.js";

export const SIGN_IN_STYLE = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: #f8fafc;
    color: #0f172a;
    font:
      16px/1.45 Inter,
      system-ui,
      sans-serif;
  }
  main {
    max-width: 420px;
    margin: 0 auto;
    padding: 40px 20px;
    overflow-wrap: anywhere;
  }
  svg {
    width: 56px;
    height: 56px;
    border-radius: 16px;
    background: #2563eb;
    fill: #fff;
  }
  h1 {
    margin: 14px 0 2px;
    font-size: 24px;
  }
  p {
    margin: 0 0 18px;
    color: #475569;
  }
  label {
    display: block;
    margin-bottom: 14px;
    font-size: 14px;
    font-weight: 600;
  }
  input,
  button,
  a {
    display: block;
    width: 100%;
    padding: 13px 14px;
    border-radius: 12px;
    font: inherit;
    font-size: 16px;
  }
  input {
    margin-top: 6px;
    border: 1px solid #64748b;
    background: #fff;
    font-weight: 400;
  }
  button {
    margin-top: 22px;
    border: 0;
    background: #2563eb;
    color: #fff;
    font-weight: 600;
  }
  a {
    margin: 6px 0;
    color: #1d4ed8;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }
  [role="alert"] {
    padding: 12px 14px;
    border-left: 3px solid #dc2626;
    border-radius: 12px;
    background: #fef2f2;
    color: #991b1b;
  }
  small {
    display: block;
    color: #475569;
    text-align: center;
  }
</style>`;
