// The app's look in the reader's own font, so that a page is one small request.
export const STYLE = `
*{box-sizing:border-box}
body{margin:0;background:#F4F4F5;color:#1C1C1E;font:16px/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
header{background:#1C1C1E;color:#FFF;border-radius:0 0 30px 30px}
header>div,main,footer{max-width:640px;margin:auto;padding:16px}
header>div{padding:22px 20px}
h1,h2,h3,p{margin:0}
h1{font-size:22px;line-height:1.2}
h2{font-size:19px}
h3{font-size:16px}
main>*+*,.card>*+*,details>*+*{margin-top:12px}
.card{background:#FFF;border-radius:24px;padding:18px}
.row{display:flex;gap:8px 12px;justify-content:space-between;align-items:center;flex-wrap:wrap}
.note,footer{color:#62626B;font-size:14px}
header .note{color:#D4D4D8}
.words{white-space:pre-line}
.plate{background:#FFD60A;color:#1C1C1E;border-radius:8px;padding:4px 10px;font-weight:800;white-space:nowrap}
.pill{display:inline-block;background:#F4F4F5;border-radius:16px;padding:4px 12px;font-size:14px;font-weight:700}
.good{background:#ECFDF5;color:#047857}
.warning{background:#FFFBEB;color:#B45309}
.bad{background:#FEF2F2;color:#B91C1C}
table{width:100%;border-collapse:collapse}
th,td{padding:6px 0;text-align:left;vertical-align:top;font-weight:400}
td:last-child{text-align:right;padding-left:12px;font-weight:600;white-space:nowrap}
.total>*{border-top:1px dashed #A1A1AA;font-weight:800}
a{color:#B8430A}
footer a,summary{display:inline-block;padding:13px 0}
summary{display:list-item;cursor:pointer}
.button{flex:1 1 auto;display:block;min-height:48px;padding:12px 16px;border:0;border-radius:16px;background:#E4E4E7;color:#1C1C1E;font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
.button:active{opacity:.7}
.accent{background:#FA6205}
svg,img{max-width:100%}
@media print{
body,header{background:none;color:#000}
header .note{color:#000}
.card{padding:8px 4px}
.plate{border:2px solid}
tr{break-inside:avoid}
.button,form,footer,.screen-only{display:none}
}`.replaceAll('\n', '');
