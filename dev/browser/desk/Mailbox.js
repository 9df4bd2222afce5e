import { useEffect, useState } from 'react';

const withLinks = text =>
    text.split(/(https?:\/\/\S+)/).map((part, index) =>
        index % 2 ? (
            <a key={index} href={part} target="phone">
                Open the link
            </a>
        ) : (
            part
        ),
    );

const Mailbox = () => {
    const [mails, setMails] = useState([]);

    useEffect(() => {
        const collect = () =>
            fetch('/mailbox.json')
                .then(response => response.json())
                .then(setMails, () => {});
        const timer = setInterval(collect, 1000);
        return () => clearInterval(timer);
    }, []);

    return (
        <section>
            <h2>Mailbox</h2>
            {mails.length === 0 ? <small>Mail that the server sends arrives here.</small> : null}
            {mails.map((mail, index) => (
                <details key={mail.id} open={index === 0}>
                    <summary>
                        {mail.subject}
                        <small>{mail.to}</small>
                    </summary>
                    <p className="letter">{withLinks(mail.text)}</p>
                </details>
            ))}
        </section>
    );
};

export default Mailbox;
