@import './base.css';

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}
@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

article {
  padding: 8px 18px;
  color: var(--textPrimary);
  font:
    var(--fontSize) / 1.6 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
article > :first-child {
  margin-top: 0;
}
p,
li,
td,
h1,
h2,
h3,
.text {
  unicode-bidi: plaintext;
}
h1,
h2,
h3,
h4 {
  margin: 1.4em 0 0.5em;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
h1 {
  font-size: 1.75em;
}
h2 {
  font-size: 1.3em;
}
h3 {
  font-size: 1.1em;
}
ul,
ol {
  padding-inline-start: 1.4em;
}
li::marker {
  color: var(--accentText);
}
img {
  max-width: 100%;
  height: auto;
}
hr {
  border: 0;
  border-top: 1px solid var(--border);
}
blockquote {
  margin: 1em 0;
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--accent);
  color: var(--textSecondary);
}
code,
.code {
  font-family: 'JetBrains Mono', monospace;
  font-size: calc(var(--fontSize) * 0.82);
  font-variant-ligatures: none;
  tab-size: 4;
}
code {
  padding: 2px 5px;
  border-radius: 6px;
  background: var(--controlBackground);
}
pre code {
  display: block;
  overflow-x: auto;
  padding: 12px;
  border-radius: 10px;
}
table {
  border-collapse: collapse;
  font-size: 0.9em;
  font-variant-numeric: tabular-nums;
}
:is(.markdown, .docx) table {
  display: block;
  overflow-x: auto;
  margin: 1em 0;
}
td,
th {
  padding: 8px 12px;
  border: 1px solid var(--border);
  text-align: start;
  vertical-align: top;
}
td p {
  margin: 0;
}
th,
.csv tbody:first-child tr:first-child {
  background: var(--controlBackground);
  font-weight: 600;
}
.text {
  white-space: pre-wrap;
}
.code,
.csv {
  width: max-content;
  min-width: 100%;
}
.code {
  white-space: pre;
}
.csv table {
  min-width: 100%;
}
.csv td {
  max-width: 22em;
  white-space: pre-wrap;
}
.csv tr:nth-child(odd) {
  background: var(--surfaceMuted);
}
.hljs-comment,
.hljs-meta {
  color: var(--textTertiary);
}
.hljs-keyword,
.hljs-name,
.hljs-literal,
.hljs-deletion {
  color: var(--danger);
}
.hljs-string,
.hljs-regexp,
.hljs-addition {
  color: var(--success);
}
.hljs-number,
.hljs-title,
.hljs-attr,
.hljs-attribute,
.hljs-built_in,
.hljs-section,
.hljs-type {
  color: var(--accentText);
}
