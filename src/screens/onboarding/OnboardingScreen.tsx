import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CircleView } from '../../components/common/CircleView';
import { GradientScreen } from '../../components/common/GradientScreen';
import { Hero } from '../../components/common/Hero';
import { Icon, type IconName } from '../../components/common/Icon';
import { Logo } from '../../components/common/Logo';
import { Touchable } from '../../components/common/Touchable';
import type { ScreenProps } from '../../navigation/routes';
import { ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/spacing';

const CARDS: { icon?: IconName; title: string; subtitle: string }[] = [
  {
    title: 'Put your phone down.\nLapwing keeps watch.',
    subtitle: 'If anyone moves it, the alarm rings until you enter your PIN.',
  },
  {
    icon: 'photo-camera',
    title: 'See who tried.\nClap to find it.',
    subtitle: 'Lapwing can photograph an intruder, and answers your clap or whistle.',
  },
  {
    icon: 'cloud-off',
    title: 'Everything stays\non your phone.',
    subtitle: 'No account, no server and no Internet. All that it needs is a PIN.',
  },
];

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { width } = useSafeAreaFrame();
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;
  const openPinScreen = (): void => navigation.navigate('CreatePin');

  function showCard(index: number): void {
    setCardIndex(index);
    pager.current?.scrollTo({ x: index * width, animated: false });
  }

  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={`Card ${cardIndex + 1} of ${CARDS.length}`}
        style={styles.dots}
      >
        {CARDS.map(({ title }, index) => (
          <View key={title} style={[styles.dot, index === cardIndex && styles.activeDot]} />
        ))}
      </View>
      <Button
        variant="onFill"
        label={isLastCard ? 'Get started' : 'Next'}
        onPress={isLastCard ? openPinScreen : () => showCard(cardIndex + 1)}
      />
    </>
  );

  return (
    <GradientScreen gradient="primary" footer={footer}>
      <View style={styles.header}>
        <Touchable onPress={openPinScreen}>
          <AppText variant="label" color={ON_FILL.text} isCentered>
            Skip
          </AppText>
        </Touchable>
      </View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => setCardIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        // A rotation changes the card width but not the scroll offset.
        onContentSizeChange={() => showCard(cardIndex)}
        contentContainerStyle={styles.fullHeight}
      >
        {CARDS.map(({ icon, ...text }) => (
          <View key={text.title} style={[styles.fullHeight, { width }]}>
            <Hero
              {...text}
              illustration={
                <CircleView size={168} color={ON_FILL.overlay}>
                  {icon ? <Icon name={icon} color={ON_FILL.text} size={84} /> : <Logo size={116} />}
                </CircleView>
              }
            />
          </View>
        ))}
      </ScrollView>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  fullHeight: { height: '100%' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: ON_FILL.text,
    opacity: 0.4,
  },
  activeDot: { width: 24, opacity: 1 },
});
