package app

import (
	"context"
	"math"
	"net/http"
	"time"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/outbox"
	"wardline/server/internal/realtime"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const gaugeQueryTimeout = 2 * time.Second

var latencyBucketsSeconds = []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10}

type metrics struct {
	requestSeconds    *prometheus.HistogramVec
	alertDelaySeconds prometheus.Histogram
}

func newMetrics() metrics {
	return metrics{
		requestSeconds: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "wardline_request_duration_seconds", Help: "HTTP request latency.", Buckets: latencyBucketsSeconds,
		}, []string{"route", "status"}),
		alertDelaySeconds: prometheus.NewHistogram(prometheus.HistogramOpts{
			Name: "wardline_alert_delay_seconds", Help: "Time from a publish to queueing its alert on a socket.", Buckets: latencyBucketsSeconds,
		}),
	}
}

func (m metrics) newHandler(services *httpapi.Handlers, hub *realtime.Hub) http.Handler {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		m.requestSeconds,
		m.alertDelaySeconds,
		newGauge("wardline_open_sockets", "Authenticated sockets on this instance.",
			func(context.Context) (int64, error) { return int64(hub.CountSockets()), nil }),
		newGauge("wardline_outbox_age_seconds", "Age of the oldest undelivered mail or push.",
			func(ctx context.Context) (float64, error) {
				return outbox.GetOldestAgeSeconds(services.DB.WithContext(ctx))
			}),
		newGauge("wardline_stale_hospitals", "Hospitals with a bed count older than 4 hours.", services.Hospitals.CountStaleHospitals),
	)
	return promhttp.HandlerFor(registry, promhttp.HandlerOpts{})
}

// newGauge reads its value at each scrape. It reports NaN when the read fails.
func newGauge[T int64 | float64](name, help string, read func(context.Context) (T, error)) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), gaugeQueryTimeout)
		defer cancel()
		value, err := read(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(value)
	})
}
