import Ionicons from '@react-native-vector-icons/ionicons/static';

export const Glyph = ({ name, size = 20 }) => (
    <Ionicons name={name} size={size} color="inherit" aria-hidden />
);

const RoundButton = ({ label, icon, onClick }) => (
    <button className="round" aria-label={label} onClick={onClick}>
        <Glyph name={icon} />
    </button>
);

/** `onStep` hears 1 or -1. */
export const Dial = ({ label, value, unit, onStep }) => (
    <div className="dial">
        <RoundButton label={`Decrease ${label}`} icon="remove" onClick={() => onStep(-1)} />
        <output>
            <b>{value}</b> {unit}
        </output>
        <RoundButton label={`Increase ${label}`} icon="add" onClick={() => onStep(1)} />
    </div>
);

export const Message = ({ icon, tone = '', title, detail, children }) => (
    <div className="message">
        <span className={`badge ${tone}`}>
            <Glyph name={icon} size={28} />
        </span>
        <h3>{title}</h3>
        <small>{detail}</small>
        {children}
    </div>
);
