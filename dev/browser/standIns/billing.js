export { default } from '../../services/localBilling';
