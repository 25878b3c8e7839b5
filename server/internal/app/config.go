package app

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"strings"

	"github.com/redis/go-redis/v9"
)

const minJWTSecretBytes = 32

// Config holds the settings of "wardline serve", other than those of the mailer.
type Config struct {
	DatabaseURL          string   `env:"DATABASE_URL,notEmpty"`
	RedisURL             string   `env:"REDIS_URL,notEmpty"`
	JWTSecret            string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddress          string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress       string   `env:"METRICS_ADDRESS"`
	TrustedProxies       []string `env:"TRUSTED_PROXIES"`
	RegistrationsPerHour int      `env:"REGISTRATIONS_PER_HOUR" envDefault:"100"`
	RequestsPerMinute    int      `env:"REQUESTS_PER_MINUTE" envDefault:"600"`
	// A zero DatabasePoolSize selects database.DefaultPoolSize.
	DatabasePoolSize int `env:"DATABASE_POOL_SIZE"`
}

func (c Config) validate() error {
	switch {
	case len(c.JWTSecret) < minJWTSecretBytes:
		return fmt.Errorf("JWT_SECRET has %d bytes and needs at least %d", len(c.JWTSecret), minJWTSecretBytes)
	case c.RegistrationsPerHour < 1:
		return fmt.Errorf("REGISTRATIONS_PER_HOUR (%d) must be at least 1", c.RegistrationsPerHour)
	case c.RequestsPerMinute < 1:
		return fmt.Errorf("REQUESTS_PER_MINUTE (%d) must be at least 1", c.RequestsPerMinute)
	case c.DatabasePoolSize < 0:
		return fmt.Errorf("DATABASE_POOL_SIZE (%d) must not be negative", c.DatabasePoolSize)
	default:
		return nil
	}
}

// parseRedisURL avoids asynq's parser, which drops the user name.
func (c Config) parseRedisURL() (*redis.Options, error) {
	options, err := redis.ParseURL(c.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[[user]:password@]host:port[/database]")
	}
	return options, nil
}

// parseTrustedProxies accepts networks in CIDR notation and single addresses.
func (c Config) parseTrustedProxies() ([]*net.IPNet, error) {
	networks := make([]*net.IPNet, len(c.TrustedProxies))
	for index, entry := range c.TrustedProxies {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		var err error
		if _, networks[index], err = net.ParseCIDR(entry); err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is neither an IP address nor a CIDR network", entry)
		}
	}
	return networks, nil
}
