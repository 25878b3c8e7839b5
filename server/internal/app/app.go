// Package app constructs the server and orders its startup and shutdown.
package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"wardline/server/internal/alert"
	"wardline/server/internal/database"
	"wardline/server/internal/httpapi"
	"wardline/server/internal/jobs"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/realtime"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	// writeTimeout lets a slow connection download the directory.
	writeTimeout    = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Options holds what an entry point passes in.
type Options struct {
	Config Config
	Logger *slog.Logger
	Now    model.Clock
	Mailer notification.Mailer
	// A nil PushGateway disables push.
	PushGateway notification.PushGateway
	// A zero PasswordHashCost selects account.DefaultHashCost.
	PasswordHashCost int
}

type App struct {
	Services *httpapi.Handlers
	Hub      *realtime.Hub
	// Handler serves the API. An entry point may wrap it before calling Run.
	Handler        http.Handler
	MetricsHandler http.Handler

	options Options
	queue   *jobs.Queue
}

// New validates the configuration, connects to PostgreSQL and applies pending migrations. The caller must call Run.
func New(ctx context.Context, options Options) (*App, error) {
	config := options.Config
	redis, redisError := config.parseRedisURL()
	trustedProxies, proxyError := config.parseTrustedProxies()
	if err := errors.Join(config.validate(), redisError, proxyError); err != nil {
		return nil, err
	}
	db, err := database.OpenPool(config.DatabaseURL, cmp.Or(config.DatabasePoolSize, database.DefaultPoolSize))
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	var databaseName string
	if err := db.WithContext(ctx).Raw("SELECT current_database()").Scan(&databaseName).Error; err != nil {
		return nil, errors.Join(err, database.Close(db))
	}

	services, metrics := newServices(db, options), newMetrics()
	hub, err := realtime.NewHub(ctx, realtime.Options{
		DatabaseURL:       config.DatabaseURL,
		DB:                db,
		Sessions:          services.Sessions,
		Alerts:            services.Alerts,
		Now:               options.Now,
		Logger:            options.Logger,
		FormatAlert:       func(view alert.View) any { return httpapi.ToAlert(view) },
		AlertDelaySeconds: metrics.alertDelaySeconds,
	})
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	router := httpapi.NewRouter(httpapi.RouterOptions{
		Handlers:          services,
		Socket:            hub,
		Logger:            options.Logger,
		RequestSeconds:    metrics.requestSeconds,
		TrustedProxies:    trustedProxies,
		RequestsPerMinute: config.RequestsPerMinute,
	})
	queue := &jobs.Queue{
		DB:        db,
		Now:       options.Now,
		Logger:    options.Logger,
		Redis:     redis,
		Handlers:  listOutboxHandlers(services),
		Namespace: databaseName,
	}
	return &App{
		Services: services, Hub: hub, Handler: router, MetricsHandler: metrics.newHandler(services, hub), options: options, queue: queue,
	}, nil
}

// Run serves on listener until ctx ends. It then drains requests and deliveries, closes the sockets,
// and closes the database last.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	logger := a.options.Logger
	if a.options.PushGateway == nil {
		logger.Warn("no PushGateway is configured; push is disabled")
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error { return a.serveMetrics(ctx) })
	group.Go(func() error { return a.queue.Run(ctx) })
	group.Go(func() error {
		a.Hub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		jobs.RunSchedule(ctx, logger, a.ListScheduledTasks())
		return nil
	})
	logger.Info("server started", "address", listener.Addr().String())
	return errors.Join(group.Wait(), database.Close(a.Services.DB))
}

func (a *App) serveMetrics(ctx context.Context) error {
	if a.options.Config.MetricsAddress == "" {
		return nil
	}
	listener, err := net.Listen("tcp", a.options.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	a.options.Logger.Info("metrics server started", "metricsAddress", listener.Addr().String())
	return a.serveHTTP(ctx, listener, a.MetricsHandler)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.options.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
