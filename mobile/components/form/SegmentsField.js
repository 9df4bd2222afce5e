import Segments from '../Segments';
import FieldFrame from './FieldFrame';

const SegmentsField = ({ label, hint, error, options, value, onChange }) => (
    <FieldFrame label={label} hint={hint} error={error}>
        <Segments label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
);

export default SegmentsField;
