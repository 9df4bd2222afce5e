/** Gives `inTurn(work)`, which starts `work` once all that came before it has ended, well or not. */
export const oneAtATime = () => {
    let last = Promise.resolve();
    return work => {
        const result = last.then(() => work());
        last = result.catch(() => {});
        return result;
    };
};
