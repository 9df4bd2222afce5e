import nodemailer from 'nodemailer';

// Short enough that she hears of a silent mail server before the app gives up on the request.
const PATIENCE = { dnsTimeout: 4000, connectionTimeout: 4000, greetingTimeout: 6000, socketTimeout: 8000 };

/** A mailer has one method, `send({ to, subject, text, html, attachments })`. */
export const smtpMailer = ({ SMTP_URL, MAIL_FROM }) => {
    const transport = nodemailer.createTransport({ url: SMTP_URL, ...PATIENCE }, { from: MAIL_FROM });
    return { send: message => transport.sendMail(message) };
};
