import { LIMITS } from '@ilson/domain';
import OTPTextView from 'react-native-otp-textinput';
import { colors } from '../../theme';
import styles from './SignIn.styles';

const DIGITS = LIMITS.smsCodeDigits;
const WHOLE_CODE = new RegExp(`\\d{${DIGITS}}(?!\\d)`);

/** The library's boxes keep only the first digit of a pasted or autofilled code; these keep all. */
class Boxes extends OTPTextView {
  constructor(props) {
    super(props);
    // Backspace reads the box before it, and throws if that was never filled.
    this.state = { ...this.state, otpText: Array(DIGITS).fill('') };

    const typeDigit = this.onTextChange;
    this.onTextChange = (text, index) => {
      const compact = text.normalize('NFKC').replace(/[\s-]/g, '');
      const [code] = WHOLE_CODE.exec(compact) ?? [];
      if (code) this.setValue(code, true);
      else typeDigit(compact.replace(/\D/g, '').slice(-1), index);
    };
  }
}

export default function CodeInput({ label, isInvalid, onChange }) {
  return (
    <Boxes
      autoFocus
      selectTextOnFocus
      inputCount={DIGITS}
      maxLength={undefined}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      aria-label={label}
      aria-invalid={isInvalid}
      maxFontSizeMultiplier={1.5}
      tintColor={colors.primary}
      offTintColor={isInvalid ? colors.danger : colors.borderStrong}
      containerStyle={styles.boxes}
      textInputStyle={styles.box}
      handleTextChange={onChange}
    />
  );
}
