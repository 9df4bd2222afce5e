import nodemailer from 'nodemailer';

/** A mailer has one method, `send({ to, subject, text, html })`. */
export const smtpMailer = ({ SMTP_URL, MAIL_FROM }) => {
    const transport = nodemailer.createTransport(SMTP_URL, { from: MAIL_FROM });
    return { send: message => transport.sendMail(message) };
};
