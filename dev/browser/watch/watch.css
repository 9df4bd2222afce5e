@import './face.css';

.wrist {
    display: flex;
    flex: none;
    flex-direction: column;
    gap: 16px;
    align-items: center;
}

.watch {
    position: relative;
    padding: 84px 8px;
}

/* The strap */
.watch::before {
    position: absolute;
    inset: 0 58px;
    background: linear-gradient(90deg, #4a2070, #6a329b 18% 82%, #4a2070);
    content: '';
    mask: linear-gradient(transparent, #000 12% 88%, transparent);
}

/* The crown */
.watch::after {
    position: absolute;
    top: 164px;
    right: 0;
    width: 9px;
    height: 46px;
    border-radius: 0 5px 5px 0;
    background: repeating-linear-gradient(#544c5e 0 2px, #35303c 2px 4px);
    content: '';
}

.world {
    display: flex;
    flex-direction: column;
    gap: 12px;
    align-items: center;
}

.world label {
    display: flex;
    gap: 6px;
    align-items: center;
    accent-color: light-dark(#5e2a8a, #cba3f5);
    cursor: pointer;
}

.world button {
    padding: 12px 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#fff, #1d1a21);
    font: inherit;
    cursor: pointer;
}
