package harness

import (
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// ParseMetric returns the value of one series, such as `name{label="value"}`, from Prometheus text.
func ParseMetric(t *testing.T, text, series string) float64 {
	t.Helper()
	match := regexp.MustCompile(`(?m)^` + regexp.QuoteMeta(series) + ` (\S+)$`).FindStringSubmatch(text)
	require.NotNil(t, match, "series %s is missing", series)
	value, err := strconv.ParseFloat(match[1], 64)
	require.NoError(t, err)
	return value
}
