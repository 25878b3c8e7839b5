<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc; color: #1e293b; font: 15px/22px Inter, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 20px">
      <p style="margin: 0 0 16px; font-size: 18px; font-weight: 800">Ward<span style="color: #2563eb">line</span></p>
      <h1 style="margin: 0 0 12px; font-size: 20px; line-height: 26px">{{.Subject}}</h1>
      {{range .Paragraphs}}
      <p style="margin: 0 0 12px">{{.}}</p>
      {{end}} {{with .Code}}
      <p style="margin: 16px 0; padding: 16px; background: #eff6ff; border-radius: 12px; font-size: 26px; font-weight: 800; letter-spacing: 4px; text-align: center">{{.}}</p>
      {{end}} {{with .Footer}}
      <p style="margin: 0; color: #64748b; font-size: 13px; line-height: 18px">{{.}}</p>
      {{end}}
    </div>
  </body>
</html>
