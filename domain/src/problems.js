let translate = (key, english, values) => english.replace(/{{(\w+)}}/g, (_, name) => values[name]);

/** The app words problems through its own translations; the server keeps the English. */
export const translateProblemsWith = translator => {
    translate = translator;
};

/** A zod `error`: it is worded when the check fails, so in the language of that moment. */
export const problem =
    (key, english, values = {}) =>
    () =>
        translate(key, english, values);
