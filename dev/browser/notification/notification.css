.notification {
    position: fixed;
    inset: 8px 8px auto;
    display: flex;
    border-radius: 20px;
    background: light-dark(#fff, #35303c);
    box-shadow: 0 6px 28px #0005;
}
.notification button {
    min-width: 48px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 22px;
    cursor: pointer;
}
.notification button:first-child {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 12px;
    padding: 14px 0 14px 14px;
    font-size: 15px;
    line-height: 1.35;
    text-align: left;
}
.notification img {
    width: 36px;
}
.notification strong {
    display: block;
}
