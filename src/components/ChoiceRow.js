import Row from './Row.js';

export default function ChoiceRow({ isChosen, ...props }) {
  const mark = isChosen ? 'checkmark-circle' : 'ellipse-outline';
  return <Row role="radio" aria-checked={isChosen} mark={mark} {...props} />;
}
