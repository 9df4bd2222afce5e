const newest = (mails, email, subject) => mails.find(mail => mail.to === email && subject.test(mail.subject));

export const mailedCode = (mails, email, subject) =>
    newest(mails, email, subject)?.text.match(/^\d{6}$/m)?.[0];

export const mailedLink = (mails, email) => newest(mails, email, /^Sign in/)?.text.match(/^http\S+/m)[0];

/** Has a person from people.js confirm her address, by way of the `mails` that her server has sent. */
export const confirmAddress = async (mails, person) => {
    await person.post('/me/email/code');
    await person.post('/me/email/confirm', { code: mailedCode(mails, person.email, /^Confirm/) });
    return person;
};
