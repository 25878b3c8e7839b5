package harness

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"

	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// An idle connection would delay the server's graceful shutdown at the end of a test.
var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// Client calls the API and validates every response against openapi.yaml.
type Client struct {
	T       *testing.T
	BaseURL string
	Token   string
	Headers map[string]string
}

type Response struct {
	Status int
	Header http.Header
	Body   string

	t *testing.T
}

func (c Client) Get(path string) Response             { return c.Send(http.MethodGet, path, nil) }
func (c Client) Post(path string, body any) Response  { return c.Send(http.MethodPost, path, body) }
func (c Client) Put(path string, body any) Response   { return c.Send(http.MethodPut, path, body) }
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }
func (c Client) Delete(path string) Response          { return c.Send(http.MethodDelete, path, nil) }

// Send sends a []byte body unchanged and any other non-nil body as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.T.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.T, err)
	return response
}

// TrySend returns a network or contract error instead of failing the test, so any goroutine may call it.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	request, err := c.buildRequest(method, path, body)
	if err != nil {
		return Response{}, err
	}
	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{}, err
	}
	response := Response{t: c.T, Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: string(content)}
	return response, validateResponse(request, response)
}

func (c Client) buildRequest(method, path string, body any) (request *http.Request, err error) {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		if content, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	if request, err = http.NewRequest(method, c.BaseURL+path, bytes.NewReader(content)); err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.Headers {
		request.Header.Set(name, value)
	}
	return request, nil
}

func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, r.Body)
}

func (r Response) RequireError(expectedStatus int, expectedCode model.ErrorCode) httpapi.ErrorDetail {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, r.Body)
	var body httpapi.ErrorResponse
	require.NoError(r.t, json.Unmarshal([]byte(r.Body), &body))
	require.Equal(r.t, expectedCode, body.Error.Code)
	return body.Error
}

func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	require.Contains(r.t, r.RequireError(http.StatusBadRequest, model.CodeInvalidInput).Fields, expectedField)
}

// Decode requires a successful response and returns its body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal([]byte(response.Body), &body))
	return body
}
