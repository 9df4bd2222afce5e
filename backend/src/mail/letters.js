import { button, codeBox, MARK, page, paragraph, smallPrint } from './page.js';

const WORDING = {
    signIn: { subject: 'Sign in to Damson', lead: 'Enter this code in the app to sign in.' },
    confirm: {
        subject: 'Confirm your email for Damson',
        lead: 'Enter this code in the app to confirm that this address is yours.',
    },
    reset: {
        subject: 'Reset your Damson password',
        lead: 'Enter this code in the app, and choose a new password.',
    },
};

const NOT_YOU = 'If you did not ask for this, you can ignore it.';

/** Each part is its plain text and the way to make HTML of that. */
const letter = (subject, parts) => ({
    subject,
    text: parts.map(([text]) => text).join('\n\n'),
    html: page({ title: subject, markUrl: 'cid:mark', blocks: parts.map(([text, toHtml]) => toHtml(text)) }),
    attachments: [{ cid: 'mark', filename: 'damson.png', content: MARK }],
});

export const codeLetter = (purpose, { code, link, minutes }) => {
    const { subject, lead } = WORDING[purpose];
    const linkParts = [
        ['Or, on your phone:', paragraph],
        [link, url => button('Open Damson and sign in', url)],
    ];
    return letter(subject, [
        [lead, paragraph],
        [code, codeBox],
        ...(link ? linkParts : []),
        [
            `It works once, for ${minutes} minutes. Never pass it on, even to your coach. ${NOT_YOU}`,
            smallPrint,
        ],
    ]);
};

export const noAccountLetter = () =>
    letter(WORDING.reset.subject, [
        [
            'No Damson account has this address. Try another that you use, or create an account in the app.',
            paragraph,
        ],
        [NOT_YOU, smallPrint],
    ]);

/** Where a mailed link leads, since mail programs do not open an app's own links. */
export const openAppPage = appLink =>
    page({
        title: 'Sign in to Damson',
        markUrl: `data:image/png;base64,${MARK.toString('base64')}`,
        forwardTo: appLink,
        blocks: [
            button('Open Damson', appLink),
            smallPrint('Is Damson on another device? Enter the six-digit code from the email there.'),
        ],
    });
