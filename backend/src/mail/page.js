import { readFileSync } from 'node:fs';

import escapeHtml from 'escape-html';

// Mail programs drop style sheets and SVG, hence the table, the inline styles and the PNG.

export const MARK = readFileSync(new URL('mark.png', import.meta.url));

const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const paragraph = text =>
    `<p style="margin:16px 0 0;font-size:17px;line-height:25px;color:#544C5E">${escapeHtml(text)}</p>`;

export const smallPrint = text =>
    `<p style="margin:24px 0 0;font-size:14px;line-height:20px;color:#544C5E">${escapeHtml(text)}</p>`;

export const codeBox = code =>
    `<p style="margin:16px 0 0;padding:18px 0;border-radius:12px;background:#F0E7F8;color:#5E2A8A;font-size:34px;font-weight:800;letter-spacing:6px">${escapeHtml(code)}</p>`;

export const button = (label, url) =>
    `<a href="${escapeHtml(url)}" style="display:block;margin:20px 0 0;padding:15px;border-radius:12px;background:#5E2A8A;color:#FFFFFF;font-size:17px;font-weight:700;text-decoration:none">${escapeHtml(label)}</a>`;

/** Damson's letterhead around `blocks`, which come from the functions above. */
export const page = ({ title, markUrl, forwardTo, blocks }) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${forwardTo ? `<meta http-equiv="refresh" content="0; url=${escapeHtml(forwardTo)}">` : ''}
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F8F6F9">
<table role="presentation" align="center" width="100%" style="max-width:440px;text-align:center;${FONT}">
<tr><td style="padding-bottom:20px;color:#5E2A8A;font-size:22px;font-weight:800">
<img src="${escapeHtml(markUrl)}" alt="" width="64" height="64"><br>Damson
</td></tr>
<tr><td style="padding:28px 24px;border:1px solid #E3DDE8;border-radius:16px;background:#FFFFFF">
<h1 style="margin:0;color:#1E1824;font-size:26px;font-weight:800">${escapeHtml(title)}</h1>
${blocks.join('\n')}
</td></tr>
</table>
</body>
</html>`;
