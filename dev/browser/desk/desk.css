.desk {
    display: flex;
    flex: 1;
    gap: min(40px, 2vw);
    align-items: center;
    justify-content: safe center;
    min-height: 0;
    overflow: auto;
    background: light-dark(#dad4e0, #0b0a0d);
}

.desk .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid light-dark(#1e1824, #35303c);
    border-radius: 36px;
}

.desk aside {
    display: flex;
    flex-direction: column;
    gap: 16px;
    height: min(860px, 100vh - 32px);
    overflow: auto;
}

.desk section {
    box-sizing: border-box;
    width: 340px;
    max-width: 100%;
    padding: 20px;
    border-radius: 16px;
    background: light-dark(#fff, #1d1a21);
}

.desk h2 {
    margin: 0 0 12px;
    font-size: 18px;
}

.desk p {
    margin: 10px 0 0;
}

.desk code {
    font-size: 15px;
    user-select: all;
}

.desk small {
    display: block;
    color: light-dark(#544c5e, #bdb6c7);
    font-size: 14px;
}

.desk summary {
    padding: 8px 0;
    cursor: pointer;
}

.desk .letter {
    overflow-wrap: anywhere;
    white-space: pre-wrap;
}

@media (width < 1080px) {
    .phone + .wrist {
        zoom: 0.7;
    }
}
