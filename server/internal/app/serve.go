package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"reflect"
	"runtime"

	"wardline/server/internal/model"
	"wardline/server/internal/notification"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"
)

type environment struct {
	Config
	notification.SMTPConfig
}

// Serve runs the server until ctx ends. It sets options.Config and options.Mailer from the environment variables,
// and options.Now to the system clock.
func Serve(ctx context.Context, options Options) error {
	defer runtime.KeepAlive(AllocateHeapBallast())
	settings, err := parseEnvironment()
	if err != nil {
		return err
	}
	options.Config, options.Now = settings.Config, model.ReadSystemClock
	if options.Mailer, err = notification.NewSMTPMailer(settings.SMTPConfig); err != nil {
		return err
	}
	logging.Disable() // The Redis client would otherwise write unstructured lines during an outage.
	server, err := New(ctx, options)
	if err != nil {
		return err
	}
	// The port opens after the migrations, so that until then a load balancer uses the other instances.
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	return server.Run(ctx, listener)
}

// parseEnvironment names the variable of a malformed value, where the library names only the struct field.
func parseEnvironment() (environment, error) {
	settings, err := env.ParseAs[environment]()
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		field, _ := reflect.TypeFor[environment]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	return settings, err
}
