// Command dev runs the server with a recording push gateway, a console mailer and the demo region.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"wardline/server/internal/app"
	"wardline/server/internal/model"
	"wardline/server/test/fake"
	"wardline/server/test/localenv"

	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/crypto/bcrypt"
)

var (
	httpAddress   = flag.String("address", ":8080", "listen address")
	dataDirectory = flag.String("data", "../dev/data", "directory of the demo region")
	isEndToEnd    = flag.Bool("e2e", false, "use a scratch database, serve the /dev control routes and simulate no publishes")
)

func main() {
	flag.Parse()
	logging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	if err := localenv.CheckRedis(); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", *httpAddress)
	if err != nil {
		return err
	}
	if *isEndToEnd {
		scratch, err := localenv.CreateScratchDatabase(ctx)
		if err != nil {
			return err
		}
		return errors.Join(serveDemo(ctx, listener, scratch.URL), scratch.Drop())
	}
	if err := localenv.EnsureDatabase(ctx); err != nil {
		return err
	}
	return serveDemo(ctx, listener, localenv.GetDatabaseURL())
}

func serveDemo(ctx context.Context, listener net.Listener, databaseURL string) error {
	gateway, mailer := &fake.PushGateway{}, &consoleMailer{}
	server, err := app.New(ctx, app.Options{
		Config: app.Config{
			DatabaseURL:          databaseURL,
			RedisURL:             localenv.GetRedisURL(),
			JWTSecret:            "development-only-secret-of-32-bytes",
			RegistrationsPerHour: 10_000,
			RequestsPerMinute:    10_000,
		},
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:              model.ReadSystemClock,
		Mailer:           mailer,
		PushGateway:      gateway,
		PasswordHashCost: bcrypt.MinCost,
	})
	if err != nil {
		return err
	}
	region, err := loadRegion(*dataDirectory)
	if err != nil {
		return err
	}
	if err := region.seed(ctx, server.Services); err != nil {
		return fmt.Errorf("seed the demo region: %w", err)
	}
	if err := importDirectory(ctx, server.Services.Directory); err != nil {
		return err
	}

	router := newBrowserRouter(server.Handler)
	server.Handler = router
	if *isEndToEnd {
		addControlRoutes(router, server.Services, gateway, mailer)
	} else {
		region.printLogins(listener.Addr())
		go region.simulatePublishes(ctx, server.Services.Hospitals)
	}
	return server.Run(ctx, listener)
}
