import { escape } from 'es-toolkit';
import type { CodeToMail } from '../db/emailCodes';
import type { Letter } from './mailer';
import { wording } from './wording';

function contentOf({ purpose, locale, guardian, familyName }: CodeToMail) {
  const { appName, footer, ...letters } = wording[locale];
  const letter =
    letters[
      purpose === 'reset' && !guardian.emailConfirmed ? 'freshStart' : purpose
    ];
  // Anyone can type an address at sign-up, so only a confirmed one vouches for the sender.
  const sender = `${guardian.displayName}${guardian.emailConfirmed ? ` (${guardian.email})` : ''}`;
  const opening = familyName
    ? [letters.invitation.from(sender, familyName)]
    : [];
  return {
    ...letter,
    appName,
    footer,
    locale,
    paragraphs: [...opening, letter.lead],
  };
}

type Content = ReturnType<typeof contentOf>;

const asText = (content: Content, code: string) =>
  [
    content.title,
    ...content.paragraphs,
    code,
    content.lifetime,
    content.otherwise,
    `-- \n${content.footer}\n`,
  ].join('\n\n');

// Tables and inline styles are what every mail program draws alike. Nothing is loaded from elsewhere.
const asHtml = (content: Content, code: string) => `<!doctype html>
<html lang="${content.locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${content.subject}</title>
</head>
<body style="margin:0;padding:20px 12px;background:#F8F9FA">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;table-layout:fixed;overflow-wrap:break-word;color:#2D3748;font:16px/1.5 Nunito,'Segoe UI',Roboto,Arial,sans-serif">
    <tr><td style="padding:18px 24px;border-radius:20px 20px 0 0;background:#C92A64;color:#FFFFFF;font-size:24px;font-weight:800">${content.appName}</td></tr>
    <tr><td style="padding:24px;border:1px solid #E2E8F0;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF">
      <h1 style="margin:0;font-size:22px;line-height:1.3">${content.title}</h1>
      ${content.paragraphs.map(text => `<p style="margin:12px 0 0">${escape(text)}</p>`).join('')}
      <p style="margin:20px 0 8px;padding:14px 0;border-radius:12px;background:#FFE4EC;color:#A61E4D;font-size:32px;font-weight:800;letter-spacing:3px;text-align:center">${code}</p>
      <p style="margin:0 0 20px;font-size:14px;text-align:center">${content.lifetime}</p>
      <p style="margin:0;padding-top:16px;border-top:1px solid #E2E8F0;color:#5A667A;font-size:14px">${content.otherwise}</p>
    </td></tr>
    <tr><td style="padding:16px 24px;color:#5A667A;font-size:13px;text-align:center">${content.footer}</td></tr>
  </table>
</body>
</html>`;

export function codeLetter(record: CodeToMail, code: string): Letter {
  const content = contentOf(record);
  const grouped = `${code.slice(0, 4)} ${code.slice(4)}`;
  return {
    to: record.email,
    subject: content.subject,
    text: asText(content, grouped),
    html: asHtml(content, grouped),
  };
}
