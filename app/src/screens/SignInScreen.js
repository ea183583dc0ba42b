import { emailInput, registerInput, signInInput } from '@lost-pet/common/inputs';
import { MIN_PASSWORD } from '@lost-pet/common/sizes';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Brand } from '../components/account/Brand';
import { EmailField, PasswordField, Submit } from '../components/forms';
import { Banner, Button, Card, Text } from '../components/ui';
import { mailPasswordReset, register, signIn } from '../hooks/useAccount';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { colors, shadow, sizes, space } from '../styles/theme';

const MODES = {
  signIn: {
    title: 'Welcome back',
    lead: "Know the moment someone scans your pet's tag.",
    button: 'Sign in',
    schema: signInInput,
    act: signIn,
    password: {},
    others: { register: 'Create an account', forgot: 'Forgot your password?' },
  },
  register: {
    title: 'Create your account',
    lead: 'Then add your pet and activate its tag.',
    button: 'Create account',
    schema: registerInput,
    act: register,
    password: { autoComplete: 'new-password', hint: `At least ${MIN_PASSWORD} characters.` },
    others: { signIn: 'I already have an account' },
  },
  forgot: {
    title: 'Reset your password',
    lead: 'A link lets you choose a new one.',
    button: 'Send reset link',
    schema: emailInput,
    act: mailPasswordReset,
    others: { signIn: 'Back to sign in' },
  },
};

export function SignInScreen() {
  const [{ mode, notice }, setStep] = useState({ mode: 'signIn' });
  const { title, lead, button, schema, act, password, others } = MODES[mode];
  const form = useCheckedForm(
    () => schema,
    { email: '', password: '' },
    async (details) => setStep({ mode, notice: await act(details) }),
  );
  function switchTo(other) {
    form.clearErrors();
    setStep({ mode: other });
  }
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <Card style={styles.card}>
        <Brand />
        <View>
          <Text kind="title" level={1}>
            {title}
          </Text>
          <Text kind="detail">{lead}</Text>
        </View>
        {notice && <Banner role="status" tone="good" icon="email-outline" text={notice} />}
        <EmailField form={form} />
        {password && <PasswordField form={form} {...password} />}
        <Submit form={form} label={button} />
        <View>
          {Object.entries(others).map(([other, label]) => (
            <Button
              key={other}
              look={other === 'register' ? 'secondary' : 'text'}
              label={label}
              onPress={() => switchTo(other)}
            />
          ))}
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.m },
  card: { ...shadow, width: '100%', maxWidth: sizes.form, padding: space.l, gap: space.m },
});
