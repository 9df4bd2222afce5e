.glass {
    position: relative;
    display: flex;
    flex-direction: column;
    width: 244px;
    height: 312px;
    overflow: hidden;
    border: 7px solid #35303c;
    border-radius: 58px;
    background: #000;
    color: #f4f1f7;
    font-variant-numeric: tabular-nums;
    color-scheme: dark;
    overflow-wrap: anywhere;
    text-wrap: balance;

    header {
        display: flex;
        justify-content: space-between;
        padding: 14px 30px 4px;
        font-size: 14px;

        b {
            color: #cba3f5;
        }
    }

    .page {
        display: flex;
        flex: 1;
        flex-direction: column;
        gap: 5px;
        padding: 0 14px;
        overflow: auto;
    }

    hgroup {
        margin: auto 0;
        text-align: center;
    }

    h3 {
        margin: 0;
        font-size: 18px;
    }

    button {
        flex: none;
        min-height: 42px;
        padding: 0;
        border: 0;
        border-radius: 21px;
        background: #29252f;
        color: inherit;
        font: inherit;
        font-weight: 700;
        cursor: pointer;

        &:active {
            opacity: 0.7;
        }
    }

    .main {
        background: #cba3f5;
        color: #24103a;
    }

    .round {
        width: 42px;
        background: #322445;
        color: #cba3f5;
        line-height: 1;
    }

    .dial,
    .heading {
        display: flex;
        gap: 4px;
        align-items: center;
        justify-content: space-between;
    }

    .dial output {
        color: #bdb6c7;
        text-align: center;

        b {
            color: #f4f1f7;
            font-size: 26px;
        }
    }

    .others,
    nav:not([hidden]) {
        display: flex;

        button {
            flex: auto;
            min-height: 32px;
            background: none;
            color: #bdb6c7;
            font-size: 14px;
        }

        [aria-current='true'] {
            color: #cba3f5;
        }
    }

    nav {
        padding: 2px 48px 4px;
    }

    .message {
        display: flex;
        flex-direction: column;
        gap: 4px;
        align-items: center;
        margin: auto 0;
        text-align: center;

        button {
            align-self: stretch;
            margin-top: 14px;
        }

        button + button {
            margin-top: 2px;
        }
    }

    .badge {
        display: grid;
        place-items: center;
        width: 56px;
        height: 56px;
        margin-bottom: 6px;
        border-radius: 50%;
        background: color-mix(in srgb, currentcolor 20%, transparent);
        color: #cba3f5;
    }

    .figure {
        color: #6cc6ea;
        font-size: 52px;
        font-weight: 800;
    }

    .habit {
        display: grid;
        gap: 6px;
        padding: 9px 10px;
        border-radius: 18px;
        background: #1d1a21;
        font-weight: 500;
        text-align: left;
    }

    .heading {
        padding-left: 4px;
    }

    .done {
        color: #6bd39a;
    }

    .undone {
        color: #7d7488;
    }
}
