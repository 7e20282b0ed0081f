console.log(`
Masthead
  Preview  http://localhost:8081/preview.html
  Metro    http://localhost:8081 (debug builds load dev/phone from here)
  Server   http://127.0.0.1:3000
`);
