type MilestoneRowProps = {
  milestone: Schemas['ProposalMilestone'];
  seq: number;
  currency: Currency;
  onPress?: () => void;
};

export function MilestoneRow({ milestone, seq, currency, onPress }: MilestoneRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      title={milestone.title}
      subtitle={t('proposals.terms.due', { date: formatDate(milestone.due_date) })}
      leading={
        <View style={styles.tile}>
          <Text weight="semibold" color="primary" align="center" allowFontScaling={false}>
            {seq}
          </Text>
        </View>
      }
      trailing={<Money amount={milestone.amount} currency={currency} />}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      width: SIZES.tile,
      height: SIZES.tile,
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
