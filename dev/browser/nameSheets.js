/**
 * In a browser, and not on a phone, a Modal is a dialog that needs a name. The sheet library hands its
 * Modal none, so each takes its heading's here.
 */
const nameSheets = () =>
    new MutationObserver(() => {
        for (const sheet of document.querySelectorAll('[aria-modal=true]')) {
            sheet.ariaLabel = sheet.querySelector('[role=heading]')?.textContent;
        }
    }).observe(document.body, { childList: true, subtree: true });

export default nameSheets;
