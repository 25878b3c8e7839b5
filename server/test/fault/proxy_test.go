package fault_test

import (
	"cmp"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

type proxyMode int

const (
	// forwarding applies to new connections only: an interrupted connection never recovers.
	forwarding proxyMode = iota
	// refusing closes open and new connections, like a stopped service.
	refusing
	// blackHoling discards the traffic of open and new connections and tells neither end, like a network partition.
	blackHoling
)

// proxy is a loopback TCP proxy, so a test interrupts its own connections and never the shared service.
type proxy struct {
	// url is the service's URL with the proxy's address.
	url string

	mutex   sync.Mutex
	mode    proxyMode
	tunnels []*tunnel
}

func startProxy(t *testing.T, serviceURL, defaultPort string) *proxy {
	t.Helper()
	parsedURL, err := url.Parse(serviceURL)
	require.NoError(t, err)
	serviceAddress := net.JoinHostPort(parsedURL.Hostname(), cmp.Or(parsedURL.Port(), defaultPort))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	parsedURL.Host = listener.Addr().String()

	p := &proxy{url: parsedURL.String()}
	go p.acceptConnections(listener, serviceAddress)
	t.Cleanup(func() {
		_ = listener.Close()
		p.setMode(refusing)
	})
	return p
}

func (p *proxy) setMode(mode proxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	for _, openTunnel := range p.tunnels {
		switch mode {
		case refusing:
			openTunnel.close()
		case blackHoling:
			openTunnel.isBlackHoled.Store(true)
		}
	}
}

func (p *proxy) acceptConnections(listener net.Listener, serviceAddress string) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		if !p.openTunnel(client, serviceAddress) {
			_ = client.Close()
		}
	}
}

func (p *proxy) openTunnel(client net.Conn, serviceAddress string) (isOpen bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.mode == refusing {
		return false
	}
	service, err := net.Dial("tcp", serviceAddress)
	if err != nil {
		return false
	}
	newTunnel := &tunnel{client: client, service: service}
	newTunnel.isBlackHoled.Store(p.mode == blackHoling)
	p.tunnels = append(p.tunnels, newTunnel)
	go newTunnel.copyBytes(client, service)
	go newTunnel.copyBytes(service, client)
	return true
}

type tunnel struct {
	client, service net.Conn
	isBlackHoled    atomic.Bool
}

func (t *tunnel) copyBytes(destination io.Writer, source io.Reader) {
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		if t.isBlackHoled.Load() {
			return
		}
		if err == nil {
			_, err = destination.Write(buffer[:byteCount])
		}
		if err != nil {
			t.close()
			return
		}
	}
}

func (t *tunnel) close() {
	_ = t.client.Close()
	_ = t.service.Close()
}
