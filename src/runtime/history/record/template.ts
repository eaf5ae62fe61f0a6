/**
 * An A4 page for Mustache, which escapes every value. It loads nothing, so it prints offline. iOS
 * prints no CSS backgrounds, so all colour is in SVG.
 */
export const RECORD_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{fileName}}</title>
<style>
  @page { size: A4; margin: 15mm; }
  body { margin: 0; font: 12.5px/1.4 -apple-system, Roboto, Arial, sans-serif; color: {{inks.speed}}; }
  h1 { margin: 2px 0; font-size: 24px; line-height: 1.2; overflow-wrap: anywhere; }
  h2 { margin: 16px 0 6px; font-size: 14px; }
  p { margin: 0 0 4px; }
  .soft, th { color: {{inks.average}}; }
  .result { margin-top: 14px; padding: 10px 0; border: solid; border-width: 2px 0; }
  .figures, .tables { display: flex; gap: 32px; }
  .figures b { display: block; font-size: 24px; }
  .tables > div { flex: 1; }
  table { width: 100%; margin-bottom: 4px; border-collapse: collapse; }
  th, td { padding: 3px 0; border-top: 1px solid {{inks.grid}}; vertical-align: top; }
  th { padding-right: 8px; font-weight: normal; text-align: left; white-space: nowrap; }
  td { font-weight: bold; text-align: right; }
  svg { overflow: visible; vertical-align: middle; }
  .legend span { margin-right: 14px; white-space: nowrap; }
  .method { font-size: 11px; }
</style>
</head>
<body>
<p class="soft">{{title}}</p>
<h1>{{name}}</h1>
<p>{{when}}</p>

<div class="result">
  <div class="figures">
    {{#figures}}<p><span class="soft">{{0}}</span><b>{{1}}</b></p>{{/figures}}
  </div>
  {{verdict}}
</div>

<div class="tables">
  {{#tables}}
  <div>
    <h2>{{heading}}</h2>
    <table>{{#facts}}<tr><th>{{0}}</th><td>{{1}}</td></tr>{{/facts}}</table>
    <b>{{sum}}</b>
  </div>
  {{/tables}}
</div>

{{#graph}}
<h2>{{heading}}</h2>
<svg viewBox="{{viewBox}}" width="100%" font-size="11" fill="{{inks.average}}">
  <path d="{{paths.gaps}}" fill="{{inks.gaps}}"/>
  <path d="{{paths.excess}}" fill="{{inks.excess}}"/>
  <g fill="none" stroke-linejoin="round">
    <path d="{{paths.grid}}" stroke="{{inks.grid}}"/>
    <path d="{{paths.folds}}" stroke="{{inks.folds}}"/>
    <path d="{{paths.limit}}" stroke="{{inks.limit}}" stroke-width="1.5"/>
    <path d="{{paths.average}}" stroke="{{inks.average}}" stroke-width="1.5" stroke-dasharray="{{dashLength}}"/>
    <path d="{{paths.speed}}" stroke="{{inks.speed}}" stroke-width="1.5"/>
  </g>
  {{#labels}}<text x="{{x}}" y="{{y}}" dy="4" text-anchor="{{anchor}}">{{text}}</text>{{/labels}}
</svg>
<p class="legend soft">
  {{#keys}}
  <span><svg width="20" height="10"><path d="M0 5H20" stroke="{{ink}}" stroke-width="{{height}}" {{#isDashed}}stroke-dasharray="{{dashLength}}"{{/isDashed}}/></svg> {{label}}</span>
  {{/keys}}
</p>
<p>{{#story}}{{.}} {{/story}}</p>
{{/graph}}

<div class="method">
  <h2>{{methodHeading}}</h2>
  {{#method}}<p>{{.}}</p>{{/method}}
  <p class="soft">{{madeBy}}</p>
</div>
</body>
</html>`;
