import Icon from './Icon';

/** The box of a row whose role is checkbox. */
const CheckMark = ({ checked }) => (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={28} tone={checked ? 'primary' : 'outline'} />
);

export default CheckMark;
