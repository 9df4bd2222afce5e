@font-face {
    font-family: Roboto;
    font-weight: 100 900;
    src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
}

@font-face {
    font-family: Ionicons;
    src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
}

html {
    color-scheme: light dark;
    font-family: Roboto, system-ui, sans-serif;
}

#root {
    display: flex;
    flex-direction: column;
}

* {
    scrollbar-width: none;
}

/* A phone's input grows by itself. */
textarea {
    field-sizing: content;
}

dialog {
    box-sizing: border-box;
    width: min(320px, 88vw);
    padding: 24px 24px 12px;
    border: 0;
    border-radius: 24px;
    background: light-dark(#fff, #29252f);
    overflow-wrap: anywhere;
}

dialog::backdrop {
    background: #0008;
}

dialog h2 {
    margin: 0 0 12px;
    font-size: 20px;
}

dialog p {
    margin: 0;
    line-height: 1.4;
}

dialog input {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    border: 1px solid #8a8194;
    border-radius: 12px;
    font: inherit;
    font-size: 18px;
}

dialog footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: flex-end;
    margin: 12px -12px 0;
}

dialog button {
    min-height: 48px;
    padding: 0 12px;
    border: 0;
    background: none;
    color: light-dark(#5e2a8a, #cba3f5);
    font: inherit;
    font-weight: 700;
    cursor: pointer;
}

dialog button.destructive {
    color: light-dark(#ae2219, #ff8f86);
}
