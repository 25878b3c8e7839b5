package app

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRedisURLKeepsTheUserName(t *testing.T) {
	options, err := Config{RedisURL: "rediss://wardline:password@localhost:6380/2"}.parseRedisURL()

	require.NoError(t, err)
	assert.Equal(t, "wardline", options.Username)
}

func TestTrustedProxiesTakeAddressesAndNetworks(t *testing.T) {
	networks, err := Config{TrustedProxies: []string{"192.0.2.1", " 198.51.100.0/24", "::1"}}.parseTrustedProxies()

	require.NoError(t, err)
	assert.Equal(t, "[192.0.2.1/32 198.51.100.0/24 ::1/128]", fmt.Sprint(networks))
}
